export const privacy = {
  title: 'Privacidad',
  export: 'Exportar todos los datos',
  irreversible: 'No se puede deshacer.',
  topics: {
    account: {
      title: 'Su cuenta',
      text: 'Su nombre, correo y modelo de teléfono se guardan hasta que elimine su cuenta. Su contraseña se guarda de forma que nadie puede leerla.',
    },
    location: {
      title: 'Su ubicación',
      text: 'Se registra solo mientras su ruta está iniciada. Solo usted y los administradores la ven, y se borra a los 90 días.',
    },
    business: {
      title: 'Clientes y documentos',
      text: 'Los datos de los clientes, sus ubicaciones, los documentos y las fotos se guardan mientras la empresa exista. Un administrador puede borrar los datos personales del cliente que lo pida.',
    },
    receipts: {
      title: 'Comprobantes electrónicos',
      text: 'Se envían a Hacienda y al cliente. La ley exige conservarlos sin cambios por cinco años; luego se borran.',
    },
    sharing: {
      title: 'Sin anuncios ni estadísticas de uso',
      text: 'Sus datos van al servidor de Carreta de su empresa. Los mapas son de Apple o Google, que saben qué zona mira usted.',
    },
  },
  deletion: {
    title: 'Eliminar cuenta y datos',
    removedTitle: 'Qué se elimina',
    keptTitle: 'Qué se conserva',
    account: {
      removed:
        'Se eliminan su nombre, correo, contraseña e historial de ubicaciones, y los datos de sus teléfonos.',
      kept: 'Las facturas, los abonos y demás documentos que usted hizo son de la empresa. Se conservan, sin su nombre.',
      action: 'Eliminar mi cuenta',
      question: '¿Eliminar su cuenta de {{name}}?',
    },
    company: {
      removed:
        'La empresa se cierra. Se eliminan sus clientes, productos, documentos y todas las cuentas del equipo, también de los teléfonos.',
      kept: 'Los comprobantes electrónicos firmados quedan cinco años en el servidor, como exige la ley. Expórtelos antes: después ya no podrá abrirlos.',
      action: 'Cerrar la empresa',
      question: '¿Cerrar {{name}} y eliminar todo?',
    },
    lastAdmin: 'Usted es el único administrador',
    handOver: 'Nombrar otro administrador',
    handOverHint: 'Así la empresa sigue abierta sin usted.',
    passwordHint: 'Escríbala para confirmar que es usted.',
    pendingMessage: 'Podrá eliminar su cuenta cuando todo haya llegado a la oficina.',
  },
  customer: {
    action: 'Borrar datos personales',
    question: '¿Borrar los datos personales de {{name}}?',
    consequence:
      'Su nombre, identificación, contacto y ubicación salen de su ficha y de sus documentos. Los montos se conservan.',
    done: 'Datos personales borrados',
  },
  refusals: {
    last_admin: 'Ahora usted es el único administrador. Nombre a otro o cierre la empresa.',
    open_balance: 'Este cliente tiene un saldo abierto. Primero hay que saldarlo.',
    unresolved_receipts: 'Hacienda aún no ha aceptado todos los comprobantes. Resuélvalos primero.',
  },
};
