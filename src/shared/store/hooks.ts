import { createContext, useContext } from 'react';
import { useDispatch } from 'react-redux';
import type { DeviceServices } from '../device';
import type { AppDispatch, AppServices } from './types';

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}
