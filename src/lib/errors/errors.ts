export class StorageFullError extends Error {}

export class NewerDatabaseError extends Error {}

/** A stored row or value exists but fails its schema. */
export class UnreadableDataError extends Error {}
