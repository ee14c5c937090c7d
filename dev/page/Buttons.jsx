/** Each entry is `[title, onClick, isOn]`; with `isOn` it is a switch. */
export const Buttons = ({ entries }) => (
  <div className="buttons">
    {entries.map(([title, onClick, isOn]) => (
      <button key={title} aria-pressed={isOn} onClick={() => onClick(!isOn)}>
        {title}
      </button>
    ))}
  </div>
);
