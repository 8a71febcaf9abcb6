category: transport
images: [central-station.svg]
sourceName: Flughafen Berlin Brandenburg
sourceUrl: https://ber.berlin-airport.de/en/orientation/getting-here/public-transport.html
publishedAt: 2027-01-10
