import {createContext} from 'react';

export const ServicesContext = createContext(null);
export const SheetContext = createContext(null);
export const ThemeContext = createContext(null);
export const ToastContext = createContext(null);
