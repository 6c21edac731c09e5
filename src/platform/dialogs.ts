export interface DialogChoice<Value extends string> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  title: string;
  message: string;
  /** At most two: Android shows three buttons, including the cancel button. */
  choices: DialogChoice<Value>[];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves with the selected value, or null when the user cancels. */
  showDialog<Value extends string>(
    request: DialogRequest<Value>,
  ): Promise<Value | null>;
}
