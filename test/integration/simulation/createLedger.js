/**
 * The model's only knowledge: every edit that was saved, in order, with its writer (a phone or the
 * office). It shares no code with the app or the server.
 */
export function createLedger() {
  const edits = [];
  const siteNames = new Map();
  let valueCount = 0;

  function getNextValue() {
    valueCount += 1;
    return String(valueCount).padStart(6, '0');
  }

  return {
    edits,
    addEdit: (writer, edit) => edits.push({ ...edit, writer, index: edits.length }),
    createLabel: () => `Label ${getNextValue()}`,
    createColor: () => `#${getNextValue()}`,
    addAssignment: (id, siteName) => siteNames.set(id, siteName),
    getSiteName: (assignmentId) => siteNames.get(assignmentId),
    listAssignmentIds: () => [...siteNames.keys()],
  };
}
