/** Adds the properties that the server sends for every template field. */
export function addFieldDefaults(field) {
  return { required: false, options: null, min: null, max: null, maxLength: null, ...field };
}
