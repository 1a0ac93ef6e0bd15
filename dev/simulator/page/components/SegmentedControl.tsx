interface SegmentedControlProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <div className="field" role="group" aria-label={label}>
      {label}
      <div className="segments">
        {(Object.keys(labelsByValue) as Value[]).map(option => (
          <button
            key={option}
            type="button"
            aria-pressed={option === value}
            onClick={() => onChange(option)}
          >
            {labelsByValue[option]}
          </button>
        ))}
      </div>
    </div>
  );
}
