export interface Option<Value> {
  label: string;
  value: Value;
}
