import { addSteps, buildQueryScenes, type FeatureScenes, overrideResponse, type Scene } from '../scene';
import { fillField, pressButton } from '../steps';

const openPayments = pressButton('payments.agreedPrice');
const partPaid: Scene = {
  role: 'manager',
  path: data => `/vehicles/${data.vehicleIdsByStage.documents_verified}`,
  steps: [openPayments],
};
const recordSheet = addSteps(partPaid, pressButton('payments.record.action'));
const priceSheet = addSteps(partPaid, pressButton('payments.price.change'));

export const payments = {
  Payments: {
    ...buildQueryScenes(partPaid, '/vehicles/*/payments'),
    empty: { ...partPaid, path: data => `/vehicles/${data.orders.booked.id}` },
    noPrice: {
      role: 'manager',
      path: data => `/vehicles/${data.orders.unbooked.id}`,
      steps: [pressButton('payments.noPrice')],
    },
    paid: { ...partPaid, path: data => `/vehicles/${data.vehicleIdsByStage.closed}` },
    longAndVoided: { ...partPaid, path: data => `/vehicles/${data.orders.long.id}` },
    cancelledOrder: { ...partPaid, path: data => `/vehicles/${data.orders.cancelled.id}` },
    held: overrideResponse(partPaid, '/vehicles/*/payments', { patch: { holdReason: 'Open loan' } }),
    recordSheet,
    recordSheetInvalid: addSteps(
      recordSheet,
      fillField('payments.record.amount', '0'),
      pressButton('payments.record.save'),
    ),
    priceSheet,
    priceSheetInvalid: addSteps(
      priceSheet,
      fillField('payments.price.label', '999999999'),
      pressButton('payments.price.save'),
    ),
    voidSheet: addSteps(partPaid, pressButton('payments.void.action')),
  },
} satisfies FeatureScenes;
