export const errors = {
  action: {
    offline: 'No hay conexión. Intente de nuevo cuando tenga señal.',
    rateLimited: 'Demasiados intentos. Espere unos minutos e intente de nuevo.',
    server: 'El servidor no pudo hacerlo. Intente de nuevo en un momento.',
    notFound: 'No se guardó nada: este dato ya no está disponible para usted.',
    unexpected:
      'No se pudo hacer y no se guardó nada. Revise que el teléfono tenga espacio e intente de nuevo.',
  },
  load: {
    offline: {
      title: 'Sin conexión',
      message: 'Esto necesita internet. Intente de nuevo cuando tenga señal.',
    },
    rateLimited: { title: 'Demasiados intentos', message: 'Espere unos minutos e intente de nuevo.' },
    server: {
      title: 'El servidor no responde',
      message: 'Sus datos están a salvo. Intente de nuevo en un momento.',
    },
    notFound: {
      title: 'No disponible',
      message: 'Este dato no está en este teléfono. Puede que ahora sea de otro vendedor.',
    },
    unexpected: {
      title: 'No se pudo cargar',
      message: 'Intente de nuevo. Si sigue pasando, cierre Carreta y vuelva a abrirla.',
    },
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Sus ventas y borradores están a salvo en este teléfono. Vuelva a abrir Carreta para seguir.',
    action: 'Volver a abrir Carreta',
  },
  noAppForLink: 'Este teléfono no tiene una aplicación para abrirlo.',
};
