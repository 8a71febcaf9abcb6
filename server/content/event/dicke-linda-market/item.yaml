category: market
district: neukoelln
lat: 52.46621
lng: 13.43723
address: Kranoldplatz, 12051 Berlin
openingHours: Sa 10:00-16:00; PH off
tags: [free, outdoor, family]
images: [potato-sack.svg]
linkedPlaceIds: [rixdorf]
sourceName: Die Dicke Linda
sourceUrl: https://www.dicke-linda-markt.de/kranoldplatz/
publishedAt: 2027-01-10
