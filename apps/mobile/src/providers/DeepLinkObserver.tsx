import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { deepLinkOpened } from '../store/deepLinkSlice';
import { useServices } from './ServicesProvider';

/** It outlives a crashed screen, because subscribing again would repeat the launching link. */
export function DeepLinkObserver(): null {
	const dispatch = useDispatch();
	const { device } = useServices();

	useEffect(
		() => device.observeDeepLinks((url) => dispatch(deepLinkOpened(url))),
		[device, dispatch],
	);

	return null;
}
