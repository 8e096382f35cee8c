import addFormats from 'ajv-formats';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { apiDescription } from '../apiSchemas.js';

const MAX_BODY_BYTES = 10 * 1024 * 1024;

export const parseJsonBody = (limit = MAX_BODY_BYTES) => express.json({ limit });

/** Validates parameters and bodies against openapi.yaml. Authentication and uploads are ours. */
export function validateRequests() {
  return OpenApiValidator.middleware({
    apiSpec: structuredClone(apiDescription),
    validateApiSpec: false,
    validateSecurity: false,
    fileUploader: false,
    // The validator's own date-time format accepts 30 February.
    formats: { 'date-time': addFormats.get('date-time') },
  });
}
