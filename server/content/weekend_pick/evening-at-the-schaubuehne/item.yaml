category: theatre
district: charlottenburg-wilmersdorf
lat: 52.49866
lng: 13.30227
address: Kurfürstendamm 153, 10709 Berlin
tags: [indoor]
images: [theatre.svg]
linkedPlaceIds: [schaubuehne, schwarzes-cafe]
sourceName: Schaubühne
sourceUrl: https://www.schaubuehne.de
publishedAt: 2027-01-10
