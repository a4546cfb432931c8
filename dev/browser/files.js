// TODO: implement.
export const createBrowserFiles = (deviceFiles) => deviceFiles;
