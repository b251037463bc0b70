export const privacy = {
  title: 'Privacy',
  export: 'Export all company data',
  irreversible: 'This cannot be undone.',
  topics: {
    account: {
      title: 'Your account',
      text: 'Your name, email and phone model are kept until you delete your account. Your password is stored only as a hash.',
    },
    location: {
      title: 'Your location',
      text: 'It is recorded only while your route is started. Only you and the administrators see it, and it is deleted after 90 days.',
    },
    business: {
      title: 'Customers and documents',
      text: 'Customers’ details, map pins, documents and photos are kept while the company is open. An administrator can erase a customer’s personal data on request.',
    },
    receipts: {
      title: 'Electronic receipts',
      text: 'They go to Hacienda and to the customer. The law requires keeping them unchanged for five years; then they are deleted.',
    },
    sharing: {
      title: 'No ads, no analytics',
      text: 'Your data goes to your company’s Carreta server. Maps are drawn by Apple or Google, who see which area you look at.',
    },
  },
  deletion: {
    title: 'Delete account and data',
    removedTitle: 'What is deleted',
    keptTitle: 'What stays',
    account: {
      removed:
        'Your name, email, password and location history are deleted, and so is the data on your phones.',
      kept: 'The invoices, payments and other documents that you made belong to the company. They stay, without your name.',
      action: 'Delete my account',
      question: 'Delete your account at {{name}}?',
    },
    company: {
      removed:
        'The company closes. Its customers, products, documents and every account of its team are deleted, from all phones too.',
      kept: 'Signed electronic receipts stay on the server for five years, as the law requires. Export them first: you can no longer open them afterwards.',
      action: 'Close the company',
      question: 'Close {{name}} and delete everything?',
    },
    lastAdmin: 'You are the only administrator',
    handOver: 'Name another administrator',
    handOverHint: 'The company then stays open without you.',
    passwordHint: 'Enter it to confirm that it is you.',
    pendingMessage: 'You can delete your account once everything has reached the office.',
  },
  customer: {
    action: 'Erase personal data',
    question: 'Erase the personal data of {{name}}?',
    consequence:
      'Their name, ID, contact details and pin leave their record and documents. The amounts stay.',
    done: 'Personal data erased',
  },
  refusals: {
    last_admin: 'You are now the only administrator. Name another one, or close the company.',
    open_balance: 'This customer has an open balance. Settle it first.',
    unresolved_receipts: 'Hacienda has not accepted all electronic receipts yet. Resolve them first.',
  },
};
