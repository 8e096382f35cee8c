/** The path of a plan's image or tile inside `planDirectory`, the plan's `localPath`. */
export const getPlanFilePath = (planDirectory, mediaKey) =>
  `${planDirectory}/${mediaKey.split('/').pop()}`;
