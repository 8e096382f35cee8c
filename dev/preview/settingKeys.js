/** localStorage keys through which a browser test, or the console, configures the preview. */
export const SETTING_KEYS = {
  apiUrl: 'preview.apiUrl',
  freeBytes: 'preview.freeBytes',
};
