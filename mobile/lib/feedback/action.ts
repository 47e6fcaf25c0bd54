export interface Action {
  label: string;
  onPress: () => void;
}
