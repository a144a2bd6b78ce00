// The services that the entry handed in, and those built on them.
import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);
