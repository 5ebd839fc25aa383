export const HOST = '127.0.0.1'

/** @param {URL} url */
export const isLoopback = ({ hostname }) => [HOST, 'localhost', '[::1]'].includes(hostname)
