export interface Question {
  /** The label of the destructive choice, such as "Delete". */
  action: string;
  message: string;
  title: string;
}
