import { useEffect, useState } from 'react';

/** The time, fresh enough for "3 min ago". */
export const useNow = () => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 20000);
    return () => clearInterval(timer);
  }, []);
  return now;
};
