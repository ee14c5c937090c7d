import { createContext, useContext, useEffect } from 'react';

/** The function that has a screen reader say something. */
export const AnnounceContext = createContext(null);

/** Says `text` whenever it appears or changes. */
export const useAnnouncement = text => {
  const announce = useContext(AnnounceContext);
  useEffect(() => {
    if (text) announce(text);
  }, [announce, text]);
};
