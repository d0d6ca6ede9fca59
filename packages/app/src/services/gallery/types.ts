export interface Gallery {
  /** The chosen pictures' addresses; none when cancelled. Not every picker honours `limit`. */
  choose(limit: number): Promise<string[]>;
  /** What was chosen while Android had closed the app behind the picker. Given once. */
  takeInterruptedChoice?(): Promise<string[]>;
}
