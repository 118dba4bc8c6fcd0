/** The states that a counted vote passes through, in order. */
export const DELIVERY_STEPS = ['queued', 'relayed', 'seen', 'counted'] as const;

export type DeliveryStep = (typeof DELIVERY_STEPS)[number];

export function isDeliveryStep(delivery: string): delivery is DeliveryStep {
	return DELIVERY_STEPS.some((step) => step === delivery);
}
