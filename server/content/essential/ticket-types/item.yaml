category: transport
images: [ticket-machine.svg]
sourceName: BVG
sourceUrl: https://www.bvg.de/en/subscriptions-and-tickets/all-tickets
publishedAt: 2027-01-10
