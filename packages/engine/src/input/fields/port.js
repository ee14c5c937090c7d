export const DEFAULT_PORTS = { iax2: 4569, usrp: 34001 };

// The stock bridge that listens on 34001 sends here.
const PAIRED_RX_PORT = 32001;

const PORT =
  /^(?:udp[ /]?)?(?:port ?)?(?:: ?)?(\d{1,5})(?:[ /]?udp| ?\(udp\))?$/i;

/** The receive port that usually goes with a bridge's port. */
export const suggestedRxPort = port =>
  Number(port) === DEFAULT_PORTS.usrp ? PAIRED_RX_PORT : Number(port);

export const checkPortNumber = text => {
  const value = Number(PORT.exec(text)?.[1]);
  return value >= 1 && value <= 65535 ? { value } : { error: 'Port 1–65535' };
};

export const checkPort = (text, { protocol }) =>
  text
    ? checkPortNumber(text)
    : { value: DEFAULT_PORTS[protocol] ?? DEFAULT_PORTS.iax2 };

export const checkRxPort = (text, { port }) =>
  checkPortNumber(text || `${suggestedRxPort(port || DEFAULT_PORTS.usrp)}`);
