export type GuideClient = object;
export type GuideFileStore = object;
