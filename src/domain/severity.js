export const SEVERITIES = ['low', 'medium', 'high'];
export const SEVERITY_LABELS = { low: 'Low', medium: 'Medium', high: 'High' };
