export * from './SipClient';
