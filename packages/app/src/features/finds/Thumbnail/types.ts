/** It fills its parent, which is square. */
export interface ThumbnailProps {
  uri: string;
  onError(): void;
}
