export function getTemplate(database, { templateId, templateVersion }) {
  return database.selectFirst(
    'SELECT * FROM templates WHERE id = $templateId AND version = $templateVersion',
    { templateId, templateVersion },
  );
}

export function getLatestTemplate(database, templateId) {
  return database.selectFirst(
    'SELECT * FROM templates WHERE id = $templateId ORDER BY version DESC LIMIT 1',
    { templateId },
  );
}

/** Every template version that an observation of the assignment uses. */
export function listUsedTemplates(database, assignmentId) {
  return database.selectAll(
    `SELECT * FROM templates WHERE (id, version) IN (
       SELECT template_id, template_version FROM observations WHERE assignment_id = $assignmentId)`,
    { assignmentId },
  );
}
