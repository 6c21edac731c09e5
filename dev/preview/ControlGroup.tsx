import type { ReactElement } from 'react';

interface ControlGroupProps {
  title: string;
  /** Click handlers by button label. */
  actions: Record<string, () => void>;
}

export function ControlGroup({
  title,
  actions,
}: ControlGroupProps): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {Object.entries(actions).map(([label, onClick]) => (
        <button key={label} type="button" onClick={onClick}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
