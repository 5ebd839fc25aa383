export const tables = {
  alerts: { key: 'id', visible: (row, id) => row.user_id === id, readers: ['client', 'otherClient'] },
}
