import type { DevSection, DevStorage } from '../devEnvironment';

type DevChoice<Value> = { getValue(): Value; section: DevSection };

/** Creates a panel section with one button for each value. The choice is kept across reloads. */
export function createDevChoice<Value extends string>(
  storage: DevStorage,
  title: string,
  labels: Record<Value, string>,
  initialValue: NoInfer<Value>,
  onChange?: () => void,
): DevChoice<Value> {
  const values = Object.keys(labels) as Value[];

  function getValue(): Value {
    return values.find((value) => value === storage.getItem(title)) ?? initialValue;
  }

  function setValue(value: Value): void {
    storage.setItem(title, value);
    onChange?.();
  }

  return {
    getValue,
    section: {
      title,
      getStatus: () => labels[getValue()],
      actions: values.map((value) => ({ label: labels[value], run: () => setValue(value) })),
    },
  };
}
