export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
