import { addFieldDefaults } from './fieldDefaults.js';

export const FIRE_SAFETY_TEMPLATE = {
  name: 'Fire safety inspection',
  fields: [
    {
      key: 'element',
      label: 'Element',
      type: 'choice',
      required: true,
      options: [
        'Fire door',
        'Wall or ceiling',
        'Escape route',
        'Extinguisher',
        'Alarm or lighting',
      ],
    },
    { key: 'gapMm', label: 'Gap (mm)', type: 'number', min: 0, max: 50 },
    {
      key: 'defects',
      label: 'Defects',
      type: 'multichoice',
      options: ['Closer', 'Seals', 'Hinges', 'Glazing', 'Signage'],
    },
    { key: 'isOnEscapeRoute', label: 'On an escape route?', type: 'boolean', required: true },
    { key: 'fixBy', label: 'Fix by', type: 'date' },
    { key: 'assetTag', label: 'Asset tag', type: 'text', maxLength: 20 },
  ].map(addFieldDefaults),
};

export const CONDITION_TEMPLATE = {
  name: 'Condition survey',
  fields: [
    {
      key: 'condition',
      label: 'Condition',
      type: 'choice',
      required: true,
      options: ['Good', 'Fair', 'Poor', 'Failed'],
    },
    { key: 'areaM2', label: 'Affected area (m²)', type: 'number', min: 0, max: 1000 },
    {
      key: 'trades',
      label: 'Trades needed',
      type: 'multichoice',
      options: ['Decorator', 'Electrician', 'Joiner', 'Plumber', 'Roofer'],
    },
    { key: 'action', label: 'Recommended action', type: 'text', maxLength: 200 },
  ].map(addFieldDefaults),
};

export const TEMPLATES = [FIRE_SAFETY_TEMPLATE, CONDITION_TEMPLATE];
