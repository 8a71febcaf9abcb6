category: walk
district: steglitz-zehlendorf
lat: 52.4399
lng: 13.2147
address: Am Schlachtensee, 14129 Berlin
tags: [free, outdoor, family]
images: [lake.svg]
linkedPlaceIds: [schlachtensee]
sourceName: Badestellen Berlin
sourceUrl: https://www.badestellen.berlin.de
publishedAt: 2027-01-10
