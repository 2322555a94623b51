export * from './model/startDeliverySupervision';
