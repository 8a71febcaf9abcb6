category: music
district: mitte
lat: 52.50999
lng: 13.36959
address: Herbert-von-Karajan-Straße 1, 10785 Berlin
tags: [indoor]
images: [philharmonie.svg]
linkedPlaceIds: [neue-nationalgalerie, victoria-bar]
sourceName: Berliner Philharmoniker
sourceUrl: https://www.berliner-philharmoniker.de/
publishedAt: 2027-01-10
