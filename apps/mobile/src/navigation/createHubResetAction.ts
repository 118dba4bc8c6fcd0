import { CommonActions, type NavigationAction } from '@react-navigation/native';

/** Opens a group's hub, and optionally its invite above it, so that Back ends at the group list. */
export function createHubResetAction(groupId: string, topRouteName?: 'Invite'): NavigationAction {
	const params = { groupId };
	const routes = [{ name: 'Groups' }, { name: 'GroupHub', params }];
	if (topRouteName) routes.push({ name: topRouteName, params });
	return CommonActions.reset({ index: routes.length - 1, routes });
}
