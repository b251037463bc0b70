export const errors = {
  action: {
    offline: 'No connection. Try again when you have signal.',
    rateLimited: 'Too many attempts. Wait a few minutes and try again.',
    server: 'The server could not do this. Try again in a moment.',
    notFound: 'Nothing was saved: this item is no longer available to you.',
    unexpected:
      'That did not work, and nothing was saved. Check that the phone has free space and try again.',
  },
  load: {
    offline: { title: 'No connection', message: 'This needs the internet. Try again when you have signal.' },
    rateLimited: { title: 'Too many attempts', message: 'Wait a few minutes and try again.' },
    server: { title: 'The server is not responding', message: 'Your data is safe. Try again in a moment.' },
    notFound: {
      title: 'Not available',
      message: 'This item is not on this phone. It may now belong to another seller.',
    },
    unexpected: {
      title: 'This could not be loaded',
      message: 'Try again. If it keeps happening, close Carreta and open it again.',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your sales and drafts are safe on this phone. Reopen Carreta to carry on.',
    action: 'Reopen Carreta',
  },
  noAppForLink: 'This phone has no app that can open it.',
};
