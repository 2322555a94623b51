import { z } from 'zod';
import { networkSchema, PRIVATE_NETWORKS } from '../../lib/networks.js';

/** The addresses from which a new device can sign in without an enrolment code. */
export const networksSchema = z.array(networkSchema).max(1000).default(PRIVATE_NETWORKS);
