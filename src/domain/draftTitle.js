export const formatDraftTitle = (title) => title?.trim() || 'Untitled observation';
