export interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

export interface Dialogs {
  /** Resolves false when the dialog is dismissed. */
  confirm(question: Question): Promise<boolean>;
}
