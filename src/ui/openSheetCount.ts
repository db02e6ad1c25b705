import { createContext, type Dispatch, type SetStateAction } from 'react';

/** Each mounted sheet adds one to this count. */
export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});
