export const wallPreview = {
  title: 'View on a wall',
  caption: '{{size}}, to scale beside a {{sofaWidthCm}} cm sofa',
  sceneLabel: '{{title}} hanging above a sofa',
  unavailableTitle: 'This work can’t be shown on a wall',
  unavailableMessage: 'The preview needs a flat work with a width and a height.',
  viewWork: 'View the work',
  colorGroup: 'Wall colour',
  colors: {
    cream: 'Cream wall',
    white: 'White wall',
    gray: 'Grey wall',
    sage: 'Sage wall',
    navy: 'Navy wall',
  },
};
