export const verifyPurchase = (player, purchase) => player.sendRequest('POST', '/subscriptions/verify', purchase)

export const hasPro = async (player) => (await player.sendRequest('GET', '/me')).body.isPro
