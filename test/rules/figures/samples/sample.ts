export const sample = (figure, ...lights) => ({ figure, lights, caption: [figure.kind, ...lights].join(' ') });
