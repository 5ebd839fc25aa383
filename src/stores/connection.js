import { create } from 'zustand'

/** Offline when the device says so, or when the last catch-up could not reach the server. */
export const useConnection = create(() => ({ online: true }))

export const useOnline = () => useConnection((state) => state.online)
