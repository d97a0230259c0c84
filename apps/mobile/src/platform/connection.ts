import { create } from 'zustand';

/** Whether the server answered last time, which says more than whether there is a network. */
export const useOnline = create<boolean>(() => true);
export const setOnline = (online: boolean) => useOnline.setState(online, true);
