export const trucks = {
  title: 'Trucks',
  searchPlaceholder: 'Name, plate or seller',
  add: 'Add truck',
  emptyTitle: 'Add your first truck',
  emptyMessage: 'Each truck carries its own stock, and its seller invoices from it.',
  noSeller: 'No seller',
  noStockTitle: 'This truck is empty',
  noStockMessages: {
    admin: 'Load it from a warehouse so that its seller can invoice.',
    seller: 'Its products appear here once an administrator loads it.',
  },
  unassignedTitle: 'You have no truck yet',
  unassignedMessage: 'Ask an administrator to assign you one. It appears here after the next sync.',
  archiveConsequence:
    'It can no longer be loaded. Its moves and sales stay, and you can restore it at any time.',
  form: {
    newTitle: 'New truck',
    editTitle: 'Edit truck',
    plate: 'Plate',
    sellerHint: 'This person sees the truck’s stock and sells from it.',
    submit: 'Save truck',
    saved: 'Truck saved',
  },
};
