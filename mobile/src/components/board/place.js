import { createContext, use, useState } from 'react';

const PlacesContext = createContext(null);

/** Keeps the board's place while other sections are open. A project opened afresh starts anew. */
export function BoardPlaceProvider({ children }) {
  const [places] = useState(() => new Map());
  return <PlacesContext value={places}>{children}</PlacesContext>;
}

/** The place where the project's board was left, or else `create()`. */
export function usePlace(projectId, create) {
  const places = use(PlacesContext);
  return useState(() => {
    if (!places.has(projectId)) places.set(projectId, create());
    return places.get(projectId);
  })[0];
}
