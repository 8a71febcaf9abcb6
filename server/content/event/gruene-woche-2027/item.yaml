category: festival
district: charlottenburg-wilmersdorf
lat: 52.5039
lng: 13.2737
address: Messe Berlin, Messedamm 22, 14055 Berlin
startsAt: 2027-01-15
endsAt: 2027-01-24
tags: [indoor, family]
images: [market-hall.svg]
sourceName: Grüne Woche
sourceUrl: https://www.gruenewoche.de
publishedAt: 2027-01-10
