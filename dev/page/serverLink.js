import { createNanoEvents } from 'nanoevents';

/** The page's end of `server/pageSocket.js`. Once `stopped`, calls go unanswered. */
export const connectToServer = async () => {
  const socket = new WebSocket(`ws://${location.host}/bench`);
  const events = createNanoEvents();
  const waiting = new Map();
  let count = 0;

  socket.onmessage = ({ data }) => {
    const { id, result, error, event, values } = JSON.parse(data);
    if (event) return events.emit(event, ...values);
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(new Error(error));
    else resolve(result);
  };
  socket.onclose = () => events.emit('stopped');
  await new Promise(resolve => socket.addEventListener('open', resolve));

  return {
    on: (event, listener) => events.on(event, listener),
    call: (method, ...values) =>
      new Promise((resolve, reject) => {
        if (socket.readyState !== socket.OPEN) return;
        waiting.set(++count, { resolve, reject });
        socket.send(JSON.stringify({ id: count, method, values }));
      })
  };
};
