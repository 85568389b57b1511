/** Why an upload cannot be read, in words for the user. */
export class UnreadableUpload extends Error {}
